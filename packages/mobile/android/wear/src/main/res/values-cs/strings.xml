<?xml version="1.0" encoding="utf-8"?>
<!-- Czech text of the Wear OS app, model-translated. -->
<resources>
    <string name="signing_in">Připojování k telefonu…</string>
    <string name="sign_in_on_phone">Pro přihlášení otevři aplikaci v telefonu.</string>
    <string name="score_line">Čtverec %1$s · %2$s dnes</string>
    <string name="start">Start</string>
    <string name="join_ride">Připojit se</string>
    <string name="choose_route">Vybrat trasu</string>
    <string name="route">Trasa</string>
    <string name="routes">Trasy</string>
    <string name="no_route">Bez trasy</string>
    <string name="routes_empty">Zatím žádné trasy. Importuj nějakou v telefonu.</string>
    <string name="routes_failed">Trasy se nepodařilo aktualizovat. Zkontroluj připojení.</string>
    <string name="route_failed">Trasu se nepodařilo načíst.</string>
    <string name="retry">Zkusit znovu</string>
    <string name="settings">Nastavení</string>
    <string name="heart_rate">Tepová frekvence</string>
    <string name="heart_rate_denied">Pro zobrazení tepu povol senzor v Nastavení.</string>
    <string name="location_title">Je potřeba poloha</string>
    <string name="location_denied">Quadrello potřebuje k získávání dlaždic přesnou polohu a čte ji jen během záznamu. Povol ji v Nastavení.</string>
    <string name="location_off">Poloha je v hodinkách vypnutá. Pro záznam ji zapni.</string>
    <string name="ride_channel">Aktuální jízda</string>
    <string name="recording">Záznam</string>
    <string name="paused">Pozastaveno</string>
    <string name="gps_waiting">Čekání na GPS</string>
    <string name="gps_lost">Bez signálu GPS</string>
    <string name="pause">Pauza</string>
    <string name="resume">Pokračovat</string>
    <string name="stop">Ukončit</string>
    <string name="stop_question">Ukončit jízdu?</string>
    <string name="save">Uložit</string>
    <string name="discard">Zahodit</string>
    <string name="discard_question">Zahodit jízdu?</string>
    <string name="delete">Smazat</string>
    <string name="delete_question">Smazat jízdu?</string>
    <string name="not_saved">Neuloženo</string>
    <string name="ride_too_short">Tato jízda byla na uložení příliš krátká.</string>
    <string name="ride_recovered">Záznam byl přerušen. Dosavadní jízda je v bezpečí: pokračuj v ní, nebo ji ukonči.</string>
    <string name="storage_error">Hodinky nemohly uložit data. Uvolni místo a zkus to znovu.</string>
    <string name="uploads">Odesílání</string>
    <string name="uploads_done">Všechny jízdy jsou odeslané.</string>
    <string name="upload_pending">Odešle se, jakmile bude připojení.</string>
    <string name="upload_conflict">Tato jízda patří k jinému účtu.</string>
    <string name="upload_too_large">Tato jízda je na odeslání příliš velká.</string>
    <string name="upload_invalid">Stopa této jízdy nebyla přijata.</string>
    <string name="head_to_route">Jeď k trase</string>
    <string name="off_route">Mimo trasu</string>
    <string name="to_finish">Do cíle</string>
    <string name="arrived">Jsi v cíli</string>
    <string name="turn_straight">Jeď rovně</string>
    <string name="turn_slight_left">Mírně vlevo</string>
    <string name="turn_left">Odboč vlevo</string>
    <string name="turn_sharp_left">Ostře vlevo</string>
    <string name="turn_slight_right">Mírně vpravo</string>
    <string name="turn_right">Odboč vpravo</string>
    <string name="turn_sharp_right">Ostře vpravo</string>
    <string name="turn_around">Otoč se</string>
    <string name="square">Čtverec</string>
    <string name="goal">Cíl</string>
    <string name="today">Dnes</string>
    <string name="tile">Dlaždice</string>
    <string name="today_tiles">Dnešní dlaždice</string>
    <string name="next_tile">Další dlaždice</string>
    <string name="progress">Pokrok</string>
    <string name="tile_empty">Klepnutím otevřeš aplikaci a načteš své dlaždice.</string>
    <string name="tiles_not_loaded">Dlaždice se ještě nenačetly</string>
    <string name="duration_description">Čas: %1$s</string>
    <string name="distance_description">Vzdálenost: %1$s</string>
    <string name="map_description">Mapa s tvou polohou a okolními dlaždicemi</string>
    <string name="arrow_description">Směr: %1$d. hodina</string>
    <string-array name="compass_points">
        <item>S</item>
        <item>SV</item>
        <item>V</item>
        <item>JV</item>
        <item>J</item>
        <item>JZ</item>
        <item>Z</item>
        <item>SZ</item>
    </string-array>
    <plurals name="new_tile_count">
        <item quantity="one">%1$d nová dlaždice</item>
        <item quantity="few">%1$d nové dlaždice</item>
        <item quantity="many">%1$d nové dlaždice</item>
        <item quantity="other">%1$d nových dlaždic</item>
    </plurals>
    <plurals name="unsent_ride_count">
        <item quantity="one">%1$d jízda k odeslání</item>
        <item quantity="few">%1$d jízdy k odeslání</item>
        <item quantity="many">%1$d jízdy k odeslání</item>
        <item quantity="other">%1$d jízd k odeslání</item>
    </plurals>
</resources>
