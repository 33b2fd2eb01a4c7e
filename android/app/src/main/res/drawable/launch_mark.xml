<!-- The 96 dp mark of StartupScreen, centred on the 288 dp canvas of a splash screen icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="192"
    android:viewportHeight="192">
    <group
        android:translateX="64"
        android:translateY="64">
        <path
            android:fillColor="@color/launcher_background"
            android:pathData="M18,0 h28 a18,18 0 0,1 18,18 v28 a18,18 0 0,1 -18,18 h-28 a18,18 0 0,1 -18,-18 v-28 a18,18 0 0,1 18,-18 z" />
        <path
            android:pathData="M19,43 L28.5,21 L45.5,36"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="2.25" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M14.5,43 a4.5,4.5 0 1,0 9,0 a4.5,4.5 0 1,0 -9,0 M23,21 a5.5,5.5 0 1,0 11,0 a5.5,5.5 0 1,0 -11,0 M41,36 a4.5,4.5 0 1,0 9,0 a4.5,4.5 0 1,0 -9,0" />
    </group>
</vector>
