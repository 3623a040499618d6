<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="120dp" android:height="120dp" android:viewportWidth="96" android:viewportHeight="96">
    <path android:pathData="M24,0h48a24,24 0 0 1 24,24v48a24,24 0 0 1 -24,24h-48a24,24 0 0 1 -24,-24v-48a24,24 0 0 1 24,-24z" android:fillColor="#1344FF" />
    <path android:pathData="M48,17L19,41h7v20h44V41h7z" android:fillColor="#FFFFFF" android:strokeColor="#FFFFFF" android:strokeWidth="4" android:strokeLineJoin="round" />
    <path android:pathData="M41,63V49a7,7 0 0 1 14,0v14c0,8 17,8 17,18c0,6 -6,11 -14,15H26c14,-4 24,-9 24,-15S41,72 41,63z" android:fillColor="#F4B63F" />
</vector>
