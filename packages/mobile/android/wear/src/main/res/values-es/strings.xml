<?xml version="1.0" encoding="utf-8"?>
<!-- Spanish text of the Wear OS app, model-translated. -->
<resources>
    <string name="signing_in">Conectando con tu teléfono…</string>
    <string name="sign_in_on_phone">Abre la app en tu teléfono para iniciar sesión.</string>
    <string name="score_line">Cuadrado %1$s · %2$s hoy</string>
    <string name="start">Empezar</string>
    <string name="join_ride">Unirse</string>
    <string name="choose_route">Elegir ruta</string>
    <string name="route">Ruta</string>
    <string name="routes">Rutas</string>
    <string name="no_route">Sin ruta</string>
    <string name="routes_empty">Aún no hay rutas. Importa una en tu teléfono.</string>
    <string name="routes_failed">No se han podido actualizar tus rutas. Comprueba la conexión.</string>
    <string name="route_failed">No se ha podido cargar la ruta.</string>
    <string name="retry">Reintentar</string>
    <string name="settings">Ajustes</string>
    <string name="heart_rate">Frecuencia cardiaca</string>
    <string name="heart_rate_denied">Para ver tu frecuencia cardiaca, permite el sensor en Ajustes.</string>
    <string name="location_title">Ubicación necesaria</string>
    <string name="location_denied">Quadrello necesita tu ubicación precisa para conseguir casillas y solo la lee mientras grabas. Permítela en Ajustes.</string>
    <string name="location_off">La ubicación está desactivada en este reloj. Actívala para grabar.</string>
    <string name="ride_channel">Salida en curso</string>
    <string name="recording">Grabando</string>
    <string name="paused">En pausa</string>
    <string name="gps_waiting">Esperando al GPS</string>
    <string name="gps_lost">Sin señal GPS</string>
    <string name="pause">Pausar</string>
    <string name="resume">Reanudar</string>
    <string name="stop">Terminar</string>
    <string name="stop_question">¿Terminar esta salida?</string>
    <string name="save">Guardar</string>
    <string name="discard">Descartar</string>
    <string name="discard_question">¿Descartar esta salida?</string>
    <string name="delete">Eliminar</string>
    <string name="delete_question">¿Eliminar esta salida?</string>
    <string name="not_saved">Sin guardar</string>
    <string name="ride_too_short">Esta salida ha sido demasiado corta para guardarla.</string>
    <string name="ride_recovered">La grabación se ha interrumpido. Tu salida está a salvo: reanúdala o termínala.</string>
    <string name="storage_error">El reloj no ha podido guardar tus datos. Libera espacio y vuelve a intentarlo.</string>
    <string name="uploads">Subidas</string>
    <string name="uploads_done">Todas las salidas se han subido.</string>
    <string name="upload_pending">Se subirá en cuanto haya conexión.</string>
    <string name="upload_conflict">Esta salida pertenece a otra cuenta.</string>
    <string name="upload_too_large">Esta salida es demasiado grande para subirla.</string>
    <string name="upload_invalid">No se ha aceptado el trazado de esta salida.</string>
    <string name="head_to_route">Ve hacia la ruta</string>
    <string name="off_route">Fuera de la ruta</string>
    <string name="to_finish">Hasta el final</string>
    <string name="arrived">Has llegado</string>
    <string name="turn_straight">Sigue recto</string>
    <string name="turn_slight_left">Leve a la izquierda</string>
    <string name="turn_left">Gira a la izquierda</string>
    <string name="turn_sharp_left">Cerrada a la izquierda</string>
    <string name="turn_slight_right">Leve a la derecha</string>
    <string name="turn_right">Gira a la derecha</string>
    <string name="turn_sharp_right">Cerrada a la derecha</string>
    <string name="turn_around">Da la vuelta</string>
    <string name="square">Cuadrado</string>
    <string name="goal">Meta</string>
    <string name="today">Hoy</string>
    <string name="tile">Casilla</string>
    <string name="today_tiles">Casillas de hoy</string>
    <string name="next_tile">Próxima casilla</string>
    <string name="progress">Progreso</string>
    <string name="tile_empty">Toca para abrir la app y cargar tus casillas.</string>
    <string name="tiles_not_loaded">Tus casillas aún no se han cargado</string>
    <string name="duration_description">Tiempo: %1$s</string>
    <string name="distance_description">Distancia: %1$s</string>
    <string name="map_description">Mapa de tu posición y las casillas que te rodean</string>
    <string name="arrow_description">Dirección: %1$d en punto</string>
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
        <item quantity="one">%1$d casilla nueva</item>
        <item quantity="many">%1$d de casillas nuevas</item>
        <item quantity="other">%1$d casillas nuevas</item>
    </plurals>
    <plurals name="unsent_ride_count">
        <item quantity="one">%1$d salida por subir</item>
        <item quantity="many">%1$d de salidas por subir</item>
        <item quantity="other">%1$d salidas por subir</item>
    </plurals>
</resources>
