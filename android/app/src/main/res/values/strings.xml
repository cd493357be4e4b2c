<resources>
    <string name="app_name">Pagelight</string>
</resources>
