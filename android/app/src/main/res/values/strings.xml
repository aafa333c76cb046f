<resources>
    <string name="app_name" translatable="false">Porchlight</string>
</resources>
