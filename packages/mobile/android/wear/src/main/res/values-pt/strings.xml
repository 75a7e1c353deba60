<?xml version="1.0" encoding="utf-8"?>
<!-- European Portuguese text of the Wear OS app, model-translated. -->
<resources>
    <string name="signing_in">A ligar ao teu telemóvel…</string>
    <string name="sign_in_on_phone">Abre a app no teu telemóvel para iniciares sessão.</string>
    <string name="score_line">Quadrado %1$s · %2$s hoje</string>
    <string name="start">Iniciar</string>
    <string name="join_ride">Juntar-me</string>
    <string name="choose_route">Escolher percurso</string>
    <string name="route">Percurso</string>
    <string name="routes">Percursos</string>
    <string name="no_route">Sem percurso</string>
    <string name="routes_empty">Ainda não há percursos. Importa um no teu telemóvel.</string>
    <string name="routes_failed">Não foi possível atualizar os percursos. Verifica a ligação.</string>
    <string name="route_failed">Não foi possível carregar o percurso.</string>
    <string name="retry">Repetir</string>
    <string name="settings">Definições</string>
    <string name="heart_rate">Frequência cardíaca</string>
    <string name="heart_rate_denied">Para veres a frequência cardíaca, permite o sensor nas Definições.</string>
    <string name="location_title">Localização necessária</string>
    <string name="location_denied">O Quadrello precisa da tua localização exata para conquistar quadrículas e só a lê enquanto gravas. Permite-a nas Definições.</string>
    <string name="location_off">A localização está desativada neste relógio. Ativa-a para gravares.</string>
    <string name="ride_channel">Volta em curso</string>
    <string name="recording">A gravar</string>
    <string name="paused">Em pausa</string>
    <string name="gps_waiting">À espera de GPS</string>
    <string name="gps_lost">Sem sinal de GPS</string>
    <string name="pause">Pausar</string>
    <string name="resume">Retomar</string>
    <string name="stop">Terminar</string>
    <string name="stop_question">Terminar esta volta?</string>
    <string name="save">Guardar</string>
    <string name="discard">Descartar</string>
    <string name="discard_question">Descartar esta volta?</string>
    <string name="delete">Eliminar</string>
    <string name="delete_question">Eliminar esta volta?</string>
    <string name="not_saved">Não guardado</string>
    <string name="ride_too_short">Esta volta foi demasiado curta para ser guardada.</string>
    <string name="ride_recovered">A gravação foi interrompida. A tua volta está a salvo: retoma-a ou termina-a.</string>
    <string name="storage_error">O relógio não conseguiu guardar os dados. Liberta espaço e tenta de novo.</string>
    <string name="uploads">Envios</string>
    <string name="uploads_done">Todas as voltas foram enviadas.</string>
    <string name="upload_pending">Será enviada assim que houver ligação.</string>
    <string name="upload_conflict">Esta volta pertence a outra conta.</string>
    <string name="upload_too_large">Esta volta é demasiado grande para ser enviada.</string>
    <string name="upload_invalid">O trajeto desta volta não foi aceite.</string>
    <string name="head_to_route">Segue para o percurso</string>
    <string name="off_route">Fora do percurso</string>
    <string name="to_finish">Até ao fim</string>
    <string name="arrived">Chegaste</string>
    <string name="turn_straight">Segue em frente</string>
    <string name="turn_slight_left">Ligeiramente à esquerda</string>
    <string name="turn_left">Vira à esquerda</string>
    <string name="turn_sharp_left">Apertada à esquerda</string>
    <string name="turn_slight_right">Ligeiramente à direita</string>
    <string name="turn_right">Vira à direita</string>
    <string name="turn_sharp_right">Apertada à direita</string>
    <string name="turn_around">Inverte a marcha</string>
    <string name="square">Quadrado</string>
    <string name="goal">Meta</string>
    <string name="today">Hoje</string>
    <string name="tile">Quadrícula</string>
    <string name="today_tiles">Quadrículas de hoje</string>
    <string name="next_tile">Próxima quadrícula</string>
    <string name="progress">Progresso</string>
    <string name="tile_empty">Toca para abrir a app e carregar as tuas quadrículas.</string>
    <string name="tiles_not_loaded">As tuas quadrículas ainda não foram carregadas</string>
    <string name="duration_description">Tempo: %1$s</string>
    <string name="distance_description">Distância: %1$s</string>
    <string name="map_description">Mapa da tua posição e das quadrículas à tua volta</string>
    <string name="arrow_description">Direção: %1$d h</string>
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
        <item quantity="one">%1$d quadrícula nova</item>
        <item quantity="many">%1$d de quadrículas novas</item>
        <item quantity="other">%1$d quadrículas novas</item>
    </plurals>
    <plurals name="unsent_ride_count">
        <item quantity="one">%1$d volta por enviar</item>
        <item quantity="many">%1$d de voltas por enviar</item>
        <item quantity="other">%1$d voltas por enviar</item>
    </plurals>
</resources>
