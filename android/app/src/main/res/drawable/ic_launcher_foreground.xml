<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="30" android:translateY="29">
        <path android:pathData="M8,41V17l16,17 16,-17v24" android:strokeColor="#FFFFFF" android:strokeWidth="6" android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M18,11a6,6 0 1,0 12,0a6,6 0 1,0 -12,0" android:fillColor="#FFD700" />
    </group>
</vector>
