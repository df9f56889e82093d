<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="200" android:viewportHeight="200">
    <group android:translateX="50" android:translateY="45">
        <path android:pathData="M52 8C72 28 85 52 88 78H52ZM12 85H90L82 94H22Z" android:fillColor="#FFFFFF" />
        <path android:pathData="M14 75L42 62L24 50L42 38L34 30L42 21" android:strokeColor="#4D9BFF"
            android:strokeWidth="6" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
