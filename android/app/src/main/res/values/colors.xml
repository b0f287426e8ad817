<resources>
    <color name="night">#0b1326</color>
</resources>
