<?xml version="1.0" encoding="utf-8"?>
<!-- Polish text of the Wear OS app, model-translated. -->
<resources>
    <string name="signing_in">Łączenie z telefonem…</string>
    <string name="sign_in_on_phone">Otwórz aplikację na telefonie, aby się zalogować.</string>
    <string name="score_line">Kwadrat %1$s · %2$s dziś</string>
    <string name="start">Start</string>
    <string name="join_ride">Dołącz</string>
    <string name="choose_route">Wybierz trasę</string>
    <string name="route">Trasa</string>
    <string name="routes">Trasy</string>
    <string name="no_route">Bez trasy</string>
    <string name="routes_empty">Brak tras. Zaimportuj trasę na telefonie.</string>
    <string name="routes_failed">Nie udało się odświeżyć tras. Sprawdź połączenie.</string>
    <string name="route_failed">Nie udało się wczytać trasy.</string>
    <string name="retry">Ponów</string>
    <string name="settings">Ustawienia</string>
    <string name="heart_rate">Tętno</string>
    <string name="heart_rate_denied">Aby widzieć tętno, zezwól na dostęp do czujnika w Ustawieniach.</string>
    <string name="location_title">Potrzebna lokalizacja</string>
    <string name="location_denied">Quadrello potrzebuje dokładnej lokalizacji, aby zdobywać kafelki, i odczytuje ją tylko podczas nagrywania. Zezwól na to w Ustawieniach.</string>
    <string name="location_off">Lokalizacja w zegarku jest wyłączona. Włącz ją, aby nagrywać.</string>
    <string name="ride_channel">Bieżący przejazd</string>
    <string name="recording">Nagrywanie</string>
    <string name="paused">Wstrzymano</string>
    <string name="gps_waiting">Szukanie GPS</string>
    <string name="gps_lost">Brak sygnału GPS</string>
    <string name="pause">Pauza</string>
    <string name="resume">Wznów</string>
    <string name="stop">Zakończ</string>
    <string name="stop_question">Zakończyć przejazd?</string>
    <string name="save">Zapisz</string>
    <string name="discard">Odrzuć</string>
    <string name="discard_question">Odrzucić przejazd?</string>
    <string name="delete">Usuń</string>
    <string name="delete_question">Usunąć przejazd?</string>
    <string name="not_saved">Nie zapisano</string>
    <string name="ride_too_short">Ten przejazd był za krótki, aby go zapisać.</string>
    <string name="ride_recovered">Nagrywanie zostało przerwane. Dotychczasowy przejazd jest zachowany: wznów go lub zakończ.</string>
    <string name="storage_error">Zegarek nie mógł zapisać danych. Zwolnij miejsce i spróbuj ponownie.</string>
    <string name="uploads">Wysyłanie</string>
    <string name="uploads_done">Wszystkie przejazdy zostały wysłane.</string>
    <string name="upload_pending">Zostanie wysłany, gdy będzie połączenie.</string>
    <string name="upload_conflict">Ten przejazd należy do innego konta.</string>
    <string name="upload_too_large">Ten przejazd jest za duży, aby go wysłać.</string>
    <string name="upload_invalid">Ślad tego przejazdu nie został przyjęty.</string>
    <string name="head_to_route">Jedź do trasy</string>
    <string name="off_route">Poza trasą</string>
    <string name="to_finish">Do mety</string>
    <string name="arrived">Jesteś na miejscu</string>
    <string name="turn_straight">Jedź prosto</string>
    <string name="turn_slight_left">Lekko w lewo</string>
    <string name="turn_left">Skręć w lewo</string>
    <string name="turn_sharp_left">Ostro w lewo</string>
    <string name="turn_slight_right">Lekko w prawo</string>
    <string name="turn_right">Skręć w prawo</string>
    <string name="turn_sharp_right">Ostro w prawo</string>
    <string name="turn_around">Zawróć</string>
    <string name="square">Kwadrat</string>
    <string name="goal">Cel</string>
    <string name="today">Dziś</string>
    <string name="tile">Kafelek</string>
    <string name="today_tiles">Dzisiejsze kafelki</string>
    <string name="next_tile">Następny kafelek</string>
    <string name="progress">Postępy</string>
    <string name="tile_empty">Dotknij, aby otworzyć aplikację i wczytać kafelki.</string>
    <string name="tiles_not_loaded">Kafelki nie zostały jeszcze wczytane</string>
    <string name="duration_description">Czas: %1$s</string>
    <string name="distance_description">Dystans: %1$s</string>
    <string name="map_description">Mapa z twoją pozycją i kafelkami w pobliżu</string>
    <string name="arrow_description">Kierunek: godzina %1$d</string>
    <string-array name="compass_points">
        <item>N</item>
        <item>NE</item>
        <item>E</item>
        <item>SE</item>
        <item>S</item>
        <item>SW</item>
        <item>W</item>
        <item>NW</item>
    </string-array>
    <plurals name="new_tile_count">
        <item quantity="one">%1$d nowy kafelek</item>
        <item quantity="few">%1$d nowe kafelki</item>
        <item quantity="many">%1$d nowych kafelków</item>
        <item quantity="other">%1$d nowego kafelka</item>
    </plurals>
    <plurals name="unsent_ride_count">
        <item quantity="one">%1$d przejazd do wysłania</item>
        <item quantity="few">%1$d przejazdy do wysłania</item>
        <item quantity="many">%1$d przejazdów do wysłania</item>
        <item quantity="other">%1$d przejazdu do wysłania</item>
    </plurals>
</resources>
