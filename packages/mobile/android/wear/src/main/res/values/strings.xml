<?xml version="1.0" encoding="utf-8"?>
<!-- English text of the Wear OS app. -->
<resources>
    <string name="app_name" translatable="false">Quadrello</string>
    <string name="map_attribution" translatable="false">© Mapbox © OSM</string>
    <string name="signing_in">Connecting to your phone…</string>
    <string name="sign_in_on_phone">Open the app on your phone to sign in.</string>
    <string name="score_line">Square %1$s · %2$s today</string>
    <string name="start">Start</string>
    <string name="join_ride">Join ride</string>
    <string name="choose_route">Choose route</string>
    <string name="route">Route</string>
    <string name="routes">Routes</string>
    <string name="no_route">No route</string>
    <string name="routes_empty">No routes yet. Import one on your phone.</string>
    <string name="routes_failed">Your routes couldn’t be updated. Check your connection.</string>
    <string name="route_failed">The route couldn’t be loaded.</string>
    <string name="retry">Retry</string>
    <string name="settings">Settings</string>
    <string name="heart_rate">Heart rate</string>
    <string name="heart_rate_denied">To see your heart rate, allow the sensor in Settings.</string>
    <string name="location_title">Location needed</string>
    <string name="location_denied">Quadrello needs your precise location to claim tiles, and reads it only while you record. Allow it in Settings.</string>
    <string name="location_off">Location is off on this watch. Turn it on to record.</string>
    <string name="ride_channel">Current ride</string>
    <string name="recording">Recording</string>
    <string name="paused">Paused</string>
    <string name="gps_waiting">Waiting for GPS</string>
    <string name="gps_lost">GPS signal lost</string>
    <string name="pause">Pause</string>
    <string name="resume">Resume</string>
    <string name="stop">Stop</string>
    <string name="stop_question">Stop this ride?</string>
    <string name="save">Save</string>
    <string name="discard">Discard</string>
    <string name="discard_question">Discard this ride?</string>
    <string name="delete">Delete</string>
    <string name="delete_question">Delete this ride?</string>
    <string name="not_saved">Not saved</string>
    <string name="ride_too_short">This ride was too short to save.</string>
    <string name="ride_recovered">Recording was interrupted. Your ride so far is safe: resume or stop it.</string>
    <string name="storage_error">The watch couldn’t store your data. Free up some space and try again.</string>
    <string name="uploads">Uploads</string>
    <string name="uploads_done">All rides are uploaded.</string>
    <string name="upload_pending">Uploads as soon as there’s a connection.</string>
    <string name="upload_conflict">This ride belongs to another account.</string>
    <string name="upload_too_large">This ride is too large to upload.</string>
    <string name="upload_invalid">This ride’s track wasn’t accepted.</string>
    <string name="head_to_route">Head to the route</string>
    <string name="off_route">Off route</string>
    <string name="to_finish">To the finish</string>
    <string name="arrived">You’ve arrived</string>
    <string name="turn_straight">Go straight</string>
    <string name="turn_slight_left">Bear left</string>
    <string name="turn_left">Turn left</string>
    <string name="turn_sharp_left">Sharp left</string>
    <string name="turn_slight_right">Bear right</string>
    <string name="turn_right">Turn right</string>
    <string name="turn_sharp_right">Sharp right</string>
    <string name="turn_around">Turn around</string>
    <string name="square">Square</string>
    <string name="goal">Goal</string>
    <string name="today">Today</string>
    <string name="tile">Tile</string>
    <string name="today_tiles">Today’s tiles</string>
    <string name="next_tile">Next tile</string>
    <string name="progress">Progress</string>
    <string name="tile_empty">Tap to open the app and load your tiles.</string>
    <string name="tiles_not_loaded">Your tiles haven’t loaded yet</string>
    <string name="duration_description">Time: %1$s</string>
    <string name="distance_description">Distance: %1$s</string>
    <string name="map_description">Map of your position and the tiles around you</string>
    <string name="arrow_description">Direction: %1$d o’clock</string>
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
        <item quantity="one">%1$d new tile</item>
        <item quantity="other">%1$d new tiles</item>
    </plurals>
    <plurals name="unsent_ride_count">
        <item quantity="one">%1$d ride to upload</item>
        <item quantity="other">%1$d rides to upload</item>
    </plurals>
</resources>
