<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.7500"
        android:scaleY="0.7500"
        android:translateX="0.00"
        android:translateY="1.56">
        <path
            android:pathData="M2 21.5 8.2 9.5 11.4 14.6 16 2.5 20.6 14.6 23.8 9.5 30 21.5Z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
