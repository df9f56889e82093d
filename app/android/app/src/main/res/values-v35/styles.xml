<resources>
    <!-- Android 15 draws behind its bars. Navigation allows for that only when the theme says so. -->
    <style name="AppTheme" parent="BaseTheme">
        <item name="android:windowOptOutEdgeToEdgeEnforcement">false</item>
    </style>
</resources>
