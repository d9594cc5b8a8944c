<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="48" android:viewportHeight="48">
    <group android:pivotX="24" android:pivotY="24"
        android:scaleX="1.000" android:scaleY="1.000">
        <path android:pathData="M5 18 24 5.5 43 18 M14.5 21.5h19a5 5 0 0 1 5 5v11a5 5 0 0 1-5 5h-19a5 5 0 0 1-5-5v-11a5 5 0 0 1 5-5z M10.5 39.5 18.5 32.5 29.5 42"
            android:strokeColor="#FFFFFF" android:strokeWidth="3.4"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M30.5 26.6a2.7 2.7 0 1 1 0 5.4 2.7 2.7 0 0 1 0-5.4z" android:fillColor="#FFFFFF" />
    </group>
</vector>
