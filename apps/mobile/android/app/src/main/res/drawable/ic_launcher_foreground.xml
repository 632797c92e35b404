<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:pivotX="48"
        android:pivotY="48"
        android:rotation="28"
        android:scaleX="0.72"
        android:scaleY="0.72"
        android:translateX="6"
        android:translateY="6">
        <group android:pivotX="48" android:pivotY="24" android:rotation="28">
            <path android:fillColor="#3dd6a0" android:pathData="M38,22a5,3.1 0 1,0 10,0a5,3.1 0 1,0 -10,0z" />
        </group>
        <group android:pivotX="48" android:pivotY="24" android:rotation="-28">
            <path android:fillColor="#3dd6a0" android:pathData="M48,22a5,3.1 0 1,0 10,0a5,3.1 0 1,0 -10,0z" />
        </group>
        <group android:pivotX="48" android:pivotY="33" android:rotation="28">
            <path android:fillColor="#3dd6a0" android:pathData="M34.4,31a6.9,3.1 0 1,0 13.8,0a6.9,3.1 0 1,0 -13.8,0z" />
        </group>
        <group android:pivotX="48" android:pivotY="33" android:rotation="-28">
            <path android:fillColor="#3dd6a0" android:pathData="M47.8,31a6.9,3.1 0 1,0 13.8,0a6.9,3.1 0 1,0 -13.8,0z" />
        </group>
        <group android:pivotX="48" android:pivotY="42" android:rotation="28">
            <path android:fillColor="#3dd6a0" android:pathData="M30.8,40a8.8,3.1 0 1,0 17.6,0a8.8,3.1 0 1,0 -17.6,0z" />
        </group>
        <group android:pivotX="48" android:pivotY="42" android:rotation="-28">
            <path android:fillColor="#3dd6a0" android:pathData="M47.6,40a8.8,3.1 0 1,0 17.6,0a8.8,3.1 0 1,0 -17.6,0z" />
        </group>
        <group android:pivotX="48" android:pivotY="51" android:rotation="28">
            <path android:fillColor="#3dd6a0" android:pathData="M27.2,49a10.7,3.1 0 1,0 21.4,0a10.7,3.1 0 1,0 -21.4,0z" />
        </group>
        <group android:pivotX="48" android:pivotY="51" android:rotation="-28">
            <path android:fillColor="#3dd6a0" android:pathData="M47.4,49a10.7,3.1 0 1,0 21.4,0a10.7,3.1 0 1,0 -21.4,0z" />
        </group>
        <group android:pivotX="48" android:pivotY="60" android:rotation="28">
            <path android:fillColor="#3dd6a0" android:pathData="M23.6,58a12.6,3.1 0 1,0 25.2,0a12.6,3.1 0 1,0 -25.2,0z" />
        </group>
        <group android:pivotX="48" android:pivotY="60" android:rotation="-28">
            <path android:fillColor="#3dd6a0" android:pathData="M47.2,58a12.6,3.1 0 1,0 25.2,0a12.6,3.1 0 1,0 -25.2,0z" />
        </group>
        <path android:fillColor="#3dd6a0" android:pathData="M46.8,13.2a1.2,1.2 0 0,1 2.4,0v53.6a1.2,1.2 0 0,1 -2.4,0z" />
        <path android:fillColor="#e8efef" android:pathData="M48 86l-6-13 3-6h6l3 6z" />
    </group>
</vector>
