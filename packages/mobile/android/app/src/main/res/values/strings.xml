<resources>
    <string name="app_name">Quadrello</string>
</resources>
