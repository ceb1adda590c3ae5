<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="#171C15"
        android:pathData="M0,24A24,24 0 1 0 48,24A24,24 0 1 0 0,24Z" />
    <group
        android:scaleX="1.0000"
        android:scaleY="1.0000"
        android:translateX="8.00"
        android:translateY="10.08">
        <path
            android:pathData="M2 21.5 8.2 9.5 11.4 14.6 16 2.5 20.6 14.6 23.8 9.5 30 21.5Z"
            android:strokeColor="#F2C94C"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
