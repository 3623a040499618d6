<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="144" android:viewportHeight="144">
    <group android:translateX="24" android:translateY="24">
        <path android:pathData="M48,17L19,41h7v20h44V41h7z" android:fillColor="#FFFFFF" android:strokeColor="#FFFFFF" android:strokeWidth="4" android:strokeLineJoin="round" />
        <path android:pathData="M41,63V49a7,7 0 0 1 14,0v14c0,8 17,8 17,18c0,6 -6,11 -14,15L10,120H-24V110L26,96c14,-4 24,-9 24,-15S41,72 41,63z" android:fillColor="#F4B63F" />
    </group>
</vector>
