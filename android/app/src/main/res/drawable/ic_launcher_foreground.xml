<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#0B1F3F" android:pathData="M36,32h4v44h-4z" />
    <path android:fillColor="#C8102E" android:pathData="M42,32l34,10l-34,10z" />
    <path android:fillColor="#1450B4" android:pathData="M42,55h21v21h-21z" />
    <path android:fillColor="#FFFFFF" android:pathData="M49,62h7v7h-7z" />
</vector>
