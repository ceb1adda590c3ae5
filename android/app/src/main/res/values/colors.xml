<resources>
    <color name="accent">#F2C94C</color>
    <color name="screen_background">#171C15</color>
</resources>
