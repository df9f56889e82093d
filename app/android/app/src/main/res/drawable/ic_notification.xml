<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="100" android:viewportHeight="100">
    <group android:translateX="0" android:translateY="0">
        <path android:pathData="M52 8C72 28 85 52 88 78H52ZM12 85H90L82 94H22Z" android:fillColor="#FFFFFF" />
        <path android:pathData="M14 75L42 62L24 50L42 38L34 30L42 21" android:strokeColor="#4D9BFF"
            android:strokeWidth="6" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
