<!-- The paths of src/assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M56.5,27.2a4.8,4.8 0 1,0 0,9.6a4.8,4.8 0 1,0 0,-9.6z" />
    <path
        android:pathData="M54.5,41.5L52.3,53.5L59,59.5L61,66.4M52.3,53.5L49.8,60.6L44.6,66.4M54.2,41.5L46.6,45.2L44.6,51M54.8,41.5L59,48L64.8,50"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="4.4" />
    <path
        android:pathData="M54.5,42L52.5,53"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="6.4" />
    <path
        android:fillColor="#B1F0F7"
        android:fillType="evenOdd"
        android:pathData="M35,70.5H73a4.5,4.5 0 0,1 0,9H35a4.5,4.5 0 0,1 0,-9zM35,73a2,2 0 1,0 0,4a2,2 0 1,0 0,-4zM73,73a2,2 0 1,0 0,4a2,2 0 1,0 0,-4zM42,74.1a0.9,0.9 0 0,0 0,1.8H66a0.9,0.9 0 0,0 0,-1.8z" />
</vector>
