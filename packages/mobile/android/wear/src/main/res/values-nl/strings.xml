<?xml version="1.0" encoding="utf-8"?>
<!-- Dutch text of the Wear OS app, model-translated. -->
<resources>
    <string name="signing_in">Verbinden met je telefoon…</string>
    <string name="sign_in_on_phone">Open de app op je telefoon om in te loggen.</string>
    <string name="score_line">Vierkant %1$s · %2$s vandaag</string>
    <string name="start">Start</string>
    <string name="join_ride">Meerijden</string>
    <string name="choose_route">Route kiezen</string>
    <string name="route">Route</string>
    <string name="routes">Routes</string>
    <string name="no_route">Geen route</string>
    <string name="routes_empty">Nog geen routes. Importeer er een op je telefoon.</string>
    <string name="routes_failed">Je routes konden niet worden bijgewerkt. Controleer je verbinding.</string>
    <string name="route_failed">De route kon niet worden geladen.</string>
    <string name="retry">Opnieuw</string>
    <string name="settings">Instellingen</string>
    <string name="heart_rate">Hartslag</string>
    <string name="heart_rate_denied">Sta de sensor toe in Instellingen om je hartslag te zien.</string>
    <string name="location_title">Locatie nodig</string>
    <string name="location_denied">Quadrello heeft je exacte locatie nodig om tegels te claimen en leest die alleen tijdens het opnemen. Sta dit toe in Instellingen.</string>
    <string name="location_off">Locatie staat uit op dit horloge. Zet die aan om op te nemen.</string>
    <string name="ride_channel">Huidige rit</string>
    <string name="recording">Opnemen</string>
    <string name="paused">Gepauzeerd</string>
    <string name="gps_waiting">Wachten op gps</string>
    <string name="gps_lost">Geen gps-signaal</string>
    <string name="pause">Pauze</string>
    <string name="resume">Hervatten</string>
    <string name="stop">Stoppen</string>
    <string name="stop_question">Deze rit stoppen?</string>
    <string name="save">Opslaan</string>
    <string name="discard">Weggooien</string>
    <string name="discard_question">Deze rit weggooien?</string>
    <string name="delete">Verwijderen</string>
    <string name="delete_question">Deze rit verwijderen?</string>
    <string name="not_saved">Niet opgeslagen</string>
    <string name="ride_too_short">Deze rit was te kort om op te slaan.</string>
    <string name="ride_recovered">De opname is onderbroken. Je rit tot nu toe is bewaard: hervat of stop hem.</string>
    <string name="storage_error">Het horloge kon je gegevens niet opslaan. Maak ruimte vrij en probeer het opnieuw.</string>
    <string name="uploads">Uploads</string>
    <string name="uploads_done">Alle ritten zijn geüpload.</string>
    <string name="upload_pending">Wordt geüpload zodra er verbinding is.</string>
    <string name="upload_conflict">Deze rit hoort bij een ander account.</string>
    <string name="upload_too_large">Deze rit is te groot om te uploaden.</string>
    <string name="upload_invalid">Het spoor van deze rit is niet geaccepteerd.</string>
    <string name="head_to_route">Ga naar de route</string>
    <string name="off_route">Van de route af</string>
    <string name="to_finish">Tot de finish</string>
    <string name="arrived">Je bent er</string>
    <string name="turn_straight">Rechtdoor</string>
    <string name="turn_slight_left">Flauw naar links</string>
    <string name="turn_left">Linksaf</string>
    <string name="turn_sharp_left">Scherp naar links</string>
    <string name="turn_slight_right">Flauw naar rechts</string>
    <string name="turn_right">Rechtsaf</string>
    <string name="turn_sharp_right">Scherp naar rechts</string>
    <string name="turn_around">Keer om</string>
    <string name="square">Vierkant</string>
    <string name="goal">Doel</string>
    <string name="today">Vandaag</string>
    <string name="tile">Tegel</string>
    <string name="today_tiles">Tegels van vandaag</string>
    <string name="next_tile">Volgende tegel</string>
    <string name="progress">Voortgang</string>
    <string name="tile_empty">Tik om de app te openen en je tegels te laden.</string>
    <string name="tiles_not_loaded">Je tegels zijn nog niet geladen</string>
    <string name="duration_description">Tijd: %1$s</string>
    <string name="distance_description">Afstand: %1$s</string>
    <string name="map_description">Kaart met je positie en de tegels om je heen</string>
    <string name="arrow_description">Richting: %1$d uur</string>
    <string-array name="compass_points">
        <item>N</item>
        <item>NO</item>
        <item>O</item>
        <item>ZO</item>
        <item>Z</item>
        <item>ZW</item>
        <item>W</item>
        <item>NW</item>
    </string-array>
    <plurals name="new_tile_count">
        <item quantity="one">%1$d nieuwe tegel</item>
        <item quantity="other">%1$d nieuwe tegels</item>
    </plurals>
    <plurals name="unsent_ride_count">
        <item quantity="one">%1$d rit te uploaden</item>
        <item quantity="other">%1$d ritten te uploaden</item>
    </plurals>
</resources>
