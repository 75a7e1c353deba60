<?xml version="1.0" encoding="utf-8"?>
<!-- Italian text of the Wear OS app, model-translated. -->
<resources>
    <string name="signing_in">Connessione al tuo telefono…</string>
    <string name="sign_in_on_phone">Apri l’app sul telefono per accedere.</string>
    <string name="score_line">Quadrato %1$s · %2$s oggi</string>
    <string name="start">Avvia</string>
    <string name="join_ride">Unisciti</string>
    <string name="choose_route">Scegli percorso</string>
    <string name="route">Percorso</string>
    <string name="routes">Percorsi</string>
    <string name="no_route">Nessun percorso</string>
    <string name="routes_empty">Ancora nessun percorso. Importane uno sul telefono.</string>
    <string name="routes_failed">Impossibile aggiornare i percorsi. Controlla la connessione.</string>
    <string name="route_failed">Impossibile caricare il percorso.</string>
    <string name="retry">Riprova</string>
    <string name="settings">Impostazioni</string>
    <string name="heart_rate">Frequenza cardiaca</string>
    <string name="heart_rate_denied">Per vedere la frequenza cardiaca, consenti il sensore nelle Impostazioni.</string>
    <string name="location_title">Serve la posizione</string>
    <string name="location_denied">Quadrello ha bisogno della posizione esatta per conquistare tessere e la legge solo mentre registri. Consentila nelle Impostazioni.</string>
    <string name="location_off">La posizione è disattivata su questo orologio. Attivala per registrare.</string>
    <string name="ride_channel">Uscita in corso</string>
    <string name="recording">Registrazione</string>
    <string name="paused">In pausa</string>
    <string name="gps_waiting">In attesa del GPS</string>
    <string name="gps_lost">Segnale GPS perso</string>
    <string name="pause">Pausa</string>
    <string name="resume">Riprendi</string>
    <string name="stop">Termina</string>
    <string name="stop_question">Terminare l’uscita?</string>
    <string name="save">Salva</string>
    <string name="discard">Scarta</string>
    <string name="discard_question">Scartare l’uscita?</string>
    <string name="delete">Elimina</string>
    <string name="delete_question">Eliminare l’uscita?</string>
    <string name="not_saved">Non salvato</string>
    <string name="ride_too_short">Questa uscita era troppo breve per essere salvata.</string>
    <string name="ride_recovered">La registrazione si è interrotta. La tua uscita è al sicuro: riprendila o terminala.</string>
    <string name="storage_error">L’orologio non ha potuto salvare i dati. Libera spazio e riprova.</string>
    <string name="uploads">Caricamenti</string>
    <string name="uploads_done">Tutte le uscite sono state caricate.</string>
    <string name="upload_pending">Verrà caricata appena c’è connessione.</string>
    <string name="upload_conflict">Questa uscita appartiene a un altro account.</string>
    <string name="upload_too_large">Questa uscita è troppo grande per essere caricata.</string>
    <string name="upload_invalid">La traccia di questa uscita non è stata accettata.</string>
    <string name="head_to_route">Raggiungi il percorso</string>
    <string name="off_route">Fuori percorso</string>
    <string name="to_finish">All’arrivo</string>
    <string name="arrived">Sei a destinazione</string>
    <string name="turn_straight">Vai dritto</string>
    <string name="turn_slight_left">Leggermente a sinistra</string>
    <string name="turn_left">Svolta a sinistra</string>
    <string name="turn_sharp_left">Stretta a sinistra</string>
    <string name="turn_slight_right">Leggermente a destra</string>
    <string name="turn_right">Svolta a destra</string>
    <string name="turn_sharp_right">Stretta a destra</string>
    <string name="turn_around">Fai inversione</string>
    <string name="square">Quadrato</string>
    <string name="goal">Obiettivo</string>
    <string name="today">Oggi</string>
    <string name="tile">Tessera</string>
    <string name="today_tiles">Tessere di oggi</string>
    <string name="next_tile">Prossima tessera</string>
    <string name="progress">Progressi</string>
    <string name="tile_empty">Tocca per aprire l’app e caricare le tue tessere.</string>
    <string name="tiles_not_loaded">Le tue tessere non sono ancora caricate</string>
    <string name="duration_description">Tempo: %1$s</string>
    <string name="distance_description">Distanza: %1$s</string>
    <string name="map_description">Mappa della tua posizione e delle tessere intorno a te</string>
    <string name="arrow_description">Direzione: ore %1$d</string>
    <string-array name="compass_points">
        <item>N</item>
        <item>NE</item>
        <item>E</item>
        <item>SE</item>
        <item>S</item>
        <item>SO</item>
        <item>O</item>
        <item>NO</item>
    </string-array>
    <plurals name="new_tile_count">
        <item quantity="one">%1$d nuova tessera</item>
        <item quantity="many">%1$d di nuove tessere</item>
        <item quantity="other">%1$d nuove tessere</item>
    </plurals>
    <plurals name="unsent_ride_count">
        <item quantity="one">%1$d uscita da caricare</item>
        <item quantity="many">%1$d di uscite da caricare</item>
        <item quantity="other">%1$d uscite da caricare</item>
    </plurals>
</resources>
