<?xml version="1.0" encoding="utf-8"?>
<!-- German text of the Wear OS app, model-translated. -->
<resources>
    <string name="signing_in">Verbindung zu deinem Handy…</string>
    <string name="sign_in_on_phone">Öffne die App auf deinem Handy, um dich anzumelden.</string>
    <string name="score_line">Quadrat %1$s · %2$s heute</string>
    <string name="start">Start</string>
    <string name="join_ride">Mitfahren</string>
    <string name="choose_route">Route wählen</string>
    <string name="route">Route</string>
    <string name="routes">Routen</string>
    <string name="no_route">Keine Route</string>
    <string name="routes_empty">Noch keine Routen. Importiere eine auf deinem Handy.</string>
    <string name="routes_failed">Deine Routen konnten nicht aktualisiert werden. Prüfe deine Verbindung.</string>
    <string name="route_failed">Die Route konnte nicht geladen werden.</string>
    <string name="retry">Wiederholen</string>
    <string name="settings">Einstellungen</string>
    <string name="heart_rate">Herzfrequenz</string>
    <string name="heart_rate_denied">Erlaube den Sensor in den Einstellungen, um deine Herzfrequenz zu sehen.</string>
    <string name="location_title">Standort nötig</string>
    <string name="location_denied">Quadrello braucht deinen genauen Standort, um Kacheln zu sammeln, und liest ihn nur während der Aufzeichnung. Erlaube ihn in den Einstellungen.</string>
    <string name="location_off">Der Standort ist auf dieser Uhr aus. Schalte ihn zum Aufzeichnen ein.</string>
    <string name="ride_channel">Aktuelle Fahrt</string>
    <string name="recording">Aufzeichnung</string>
    <string name="paused">Pausiert</string>
    <string name="gps_waiting">Warten auf GPS</string>
    <string name="gps_lost">Kein GPS-Signal</string>
    <string name="pause">Pause</string>
    <string name="resume">Weiter</string>
    <string name="stop">Beenden</string>
    <string name="stop_question">Fahrt beenden?</string>
    <string name="save">Speichern</string>
    <string name="discard">Verwerfen</string>
    <string name="discard_question">Fahrt verwerfen?</string>
    <string name="delete">Löschen</string>
    <string name="delete_question">Fahrt löschen?</string>
    <string name="not_saved">Nicht gespeichert</string>
    <string name="ride_too_short">Diese Fahrt war zu kurz zum Speichern.</string>
    <string name="ride_recovered">Die Aufzeichnung wurde unterbrochen. Deine bisherige Fahrt ist sicher: Setze sie fort oder beende sie.</string>
    <string name="storage_error">Die Uhr konnte deine Daten nicht speichern. Gib Speicher frei und versuche es erneut.</string>
    <string name="uploads">Uploads</string>
    <string name="uploads_done">Alle Fahrten sind hochgeladen.</string>
    <string name="upload_pending">Wird hochgeladen, sobald eine Verbindung besteht.</string>
    <string name="upload_conflict">Diese Fahrt gehört zu einem anderen Konto.</string>
    <string name="upload_too_large">Diese Fahrt ist zu groß zum Hochladen.</string>
    <string name="upload_invalid">Der Track dieser Fahrt wurde nicht angenommen.</string>
    <string name="head_to_route">Fahre zur Route</string>
    <string name="off_route">Abseits der Route</string>
    <string name="to_finish">Bis zum Ziel</string>
    <string name="arrived">Ziel erreicht</string>
    <string name="turn_straight">Geradeaus</string>
    <string name="turn_slight_left">Leicht links</string>
    <string name="turn_left">Links abbiegen</string>
    <string name="turn_sharp_left">Scharf links</string>
    <string name="turn_slight_right">Leicht rechts</string>
    <string name="turn_right">Rechts abbiegen</string>
    <string name="turn_sharp_right">Scharf rechts</string>
    <string name="turn_around">Wenden</string>
    <string name="square">Quadrat</string>
    <string name="goal">Ziel</string>
    <string name="today">Heute</string>
    <string name="tile">Kachel</string>
    <string name="today_tiles">Kacheln heute</string>
    <string name="next_tile">Nächste Kachel</string>
    <string name="progress">Fortschritt</string>
    <string name="tile_empty">Tippe, um die App zu öffnen und deine Kacheln zu laden.</string>
    <string name="tiles_not_loaded">Deine Kacheln sind noch nicht geladen</string>
    <string name="duration_description">Zeit: %1$s</string>
    <string name="distance_description">Distanz: %1$s</string>
    <string name="map_description">Karte mit deiner Position und den Kacheln um dich herum</string>
    <string name="arrow_description">Richtung: %1$d Uhr</string>
    <string-array name="compass_points">
        <item>N</item>
        <item>NO</item>
        <item>O</item>
        <item>SO</item>
        <item>S</item>
        <item>SW</item>
        <item>W</item>
        <item>NW</item>
    </string-array>
    <plurals name="new_tile_count">
        <item quantity="one">%1$d neue Kachel</item>
        <item quantity="other">%1$d neue Kacheln</item>
    </plurals>
    <plurals name="unsent_ride_count">
        <item quantity="one">%1$d Fahrt zum Hochladen</item>
        <item quantity="other">%1$d Fahrten zum Hochladen</item>
    </plurals>
</resources>
