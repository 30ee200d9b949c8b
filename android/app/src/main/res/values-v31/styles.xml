<resources>
    <style name="AppTheme" parent="BaseTheme">
        <item name="android:windowSplashScreenBackground">@color/navy</item>
    </style>
</resources>
