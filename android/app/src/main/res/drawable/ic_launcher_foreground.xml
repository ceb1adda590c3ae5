<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.5625"
        android:scaleY="1.5625"
        android:translateX="29.00"
        android:translateY="32.25">
        <path
            android:pathData="M2 21.5 8.2 9.5 11.4 14.6 16 2.5 20.6 14.6 23.8 9.5 30 21.5Z"
            android:strokeColor="#F2C94C"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
