<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="48" android:viewportHeight="48">
    <path android:pathData="M8,41V17l16,17 16,-17v24" android:strokeColor="#FFFFFF" android:strokeWidth="6" android:strokeLineCap="round" android:strokeLineJoin="round" />
    <path android:pathData="M18,11a6,6 0 1,0 12,0a6,6 0 1,0 -12,0" android:fillColor="#FFFFFF" />
</vector>
