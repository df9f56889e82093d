<resources>
    <!-- Black until the first screen is drawn, so that a launch at night does not dazzle. -->
    <style name="BaseTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@android:color/black</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>

    <style name="AppTheme" parent="BaseTheme" />
</resources>
