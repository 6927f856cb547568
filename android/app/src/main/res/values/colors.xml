<resources>
    <color name="background">#0A0E1A</color>
</resources>
