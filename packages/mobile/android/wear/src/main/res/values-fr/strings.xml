<?xml version="1.0" encoding="utf-8"?>
<!-- French text of the Wear OS app, model-translated. -->
<resources>
    <string name="signing_in">Connexion à votre téléphone…</string>
    <string name="sign_in_on_phone">Ouvrez l’app sur votre téléphone pour vous connecter.</string>
    <string name="score_line">Carré %1$s · %2$s auj.</string>
    <string name="start">Démarrer</string>
    <string name="join_ride">Rejoindre</string>
    <string name="choose_route">Itinéraires</string>
    <string name="route">Itinéraire</string>
    <string name="routes">Itinéraires</string>
    <string name="no_route">Sans itinéraire</string>
    <string name="routes_empty">Aucun itinéraire. Importez-en un sur votre téléphone.</string>
    <string name="routes_failed">Impossible d’actualiser vos itinéraires. Vérifiez votre connexion.</string>
    <string name="route_failed">Impossible de charger l’itinéraire.</string>
    <string name="retry">Réessayer</string>
    <string name="settings">Paramètres</string>
    <string name="heart_rate">Fréquence cardiaque</string>
    <string name="heart_rate_denied">Pour voir votre fréquence cardiaque, autorisez le capteur dans les paramètres.</string>
    <string name="location_title">Position requise</string>
    <string name="location_denied">Quadrello a besoin de votre position exacte pour gagner des tuiles et ne la lit que pendant l’enregistrement. Autorisez-la dans les paramètres.</string>
    <string name="location_off">La localisation est désactivée sur cette montre. Activez-la pour enregistrer.</string>
    <string name="ride_channel">Sortie en cours</string>
    <string name="recording">Enregistrement</string>
    <string name="paused">En pause</string>
    <string name="gps_waiting">En attente du GPS</string>
    <string name="gps_lost">Signal GPS perdu</string>
    <string name="pause">Pause</string>
    <string name="resume">Reprendre</string>
    <string name="stop">Arrêter</string>
    <string name="stop_question">Arrêter cette sortie ?</string>
    <string name="save">Enregistrer</string>
    <string name="discard">Abandonner</string>
    <string name="discard_question">Abandonner cette sortie ?</string>
    <string name="delete">Supprimer</string>
    <string name="delete_question">Supprimer cette sortie ?</string>
    <string name="not_saved">Non enregistré</string>
    <string name="ride_too_short">Cette sortie était trop courte pour être enregistrée.</string>
    <string name="ride_recovered">L’enregistrement a été interrompu. Votre sortie est conservée : reprenez-la ou arrêtez-la.</string>
    <string name="storage_error">La montre n’a pas pu stocker vos données. Libérez de l’espace et réessayez.</string>
    <string name="uploads">Envois</string>
    <string name="uploads_done">Toutes les sorties sont envoyées.</string>
    <string name="upload_pending">Sera envoyée dès qu’une connexion sera disponible.</string>
    <string name="upload_conflict">Cette sortie appartient à un autre compte.</string>
    <string name="upload_too_large">Cette sortie est trop volumineuse pour être envoyée.</string>
    <string name="upload_invalid">Le tracé de cette sortie n’a pas été accepté.</string>
    <string name="head_to_route">Rejoignez l’itinéraire</string>
    <string name="off_route">Hors itinéraire</string>
    <string name="to_finish">Jusqu’à l’arrivée</string>
    <string name="arrived">Arrivée atteinte</string>
    <string name="turn_straight">Tout droit</string>
    <string name="turn_slight_left">Légèrement à gauche</string>
    <string name="turn_left">Tournez à gauche</string>
    <string name="turn_sharp_left">Virage serré à gauche</string>
    <string name="turn_slight_right">Légèrement à droite</string>
    <string name="turn_right">Tournez à droite</string>
    <string name="turn_sharp_right">Virage serré à droite</string>
    <string name="turn_around">Faites demi-tour</string>
    <string name="square">Carré</string>
    <string name="goal">Objectif</string>
    <string name="today">Ce jour</string>
    <string name="tile">Tuile</string>
    <string name="today_tiles">Tuiles du jour</string>
    <string name="next_tile">Tuile suivante</string>
    <string name="progress">Progression</string>
    <string name="tile_empty">Touchez pour ouvrir l’app et charger vos tuiles.</string>
    <string name="tiles_not_loaded">Vos tuiles ne sont pas encore chargées</string>
    <string name="duration_description">Durée : %1$s</string>
    <string name="distance_description">Distance : %1$s</string>
    <string name="map_description">Carte de votre position et des tuiles autour de vous</string>
    <string name="arrow_description">Direction : à %1$d h</string>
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
        <item quantity="one">%1$d nouvelle tuile</item>
        <item quantity="many">%1$d de nouvelles tuiles</item>
        <item quantity="other">%1$d nouvelles tuiles</item>
    </plurals>
    <plurals name="unsent_ride_count">
        <item quantity="one">%1$d sortie à envoyer</item>
        <item quantity="many">%1$d de sorties à envoyer</item>
        <item quantity="other">%1$d sorties à envoyer</item>
    </plurals>
</resources>
