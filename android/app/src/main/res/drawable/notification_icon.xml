<!-- The status bar uses only the alpha channel, so this is the logo's house as a silhouette. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFFFF"
        android:pathData="M12,3L1,12h3v9h5.5v-6a2.5,2.5 0,0 1,5 0v6H20v-9h3z" />
</vector>
