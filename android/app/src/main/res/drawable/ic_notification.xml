<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:pathData="M9,37 L20,12 L39,29"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="3" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M4,37 a5,5 0 1,0 10,0 a5,5 0 1,0 -10,0 M14,12 a6,6 0 1,0 12,0 a6,6 0 1,0 -12,0 M34,29 a5,5 0 1,0 10,0 a5,5 0 1,0 -10,0" />
</vector>
