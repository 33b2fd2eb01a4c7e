<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M39,66 L50,41 L69,58"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="2.5" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M34,66 a5,5 0 1,0 10,0 a5,5 0 1,0 -10,0 M44,41 a6,6 0 1,0 12,0 a6,6 0 1,0 -12,0 M64,58 a5,5 0 1,0 10,0 a5,5 0 1,0 -10,0" />
</vector>
