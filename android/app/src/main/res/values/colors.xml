<resources>
    <color name="ic_launcher_background">#FFCC00</color>
</resources>
