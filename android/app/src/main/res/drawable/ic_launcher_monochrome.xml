<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="160"
    android:viewportHeight="160">
    <group android:translateX="80" android:translateY="80">
        <path
            android:pathData="M-31,0 A31,31 0 1,0 31,0 A31,31 0 1,0 -31,0 Z"
            android:strokeColor="#000000"
            android:strokeWidth="6" />
        <path
            android:fillColor="#000000"
            android:pathData="M-15,-11.5 H-3 V-10 L-6,-9.5 L1.5,9 L8.5,-9.5 L5,-10 V-11.5 H15 V-10 L11,-9.5 L0.8,16.5 H-1 L-12,-9.5 L-15,-10 Z" />
    </group>
</vector>
