<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.6"
        android:scaleY="0.6"
        android:translateX="18.0"
        android:translateY="19.8">
        <path
            android:pathData="M55,22 a5,5 0 1,0 10,0 a5,5 0 1,0 -10,0 z"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="4"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M42,47 h36 l-6,41 H48 z"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="4"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M36,46 l24,-18 l24,18 z"
            android:fillColor="#FFFFFF"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="4"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M45,89 h30 M55,96 h10"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="4"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M60,77 c-7,-5 -10,-8.5 -10,-12.5 a5.2,5.2 0 0,1 10,-2 a5.2,5.2 0 0,1 10,2 c0,4 -3,7.5 -10,12.5 z"
            android:fillColor="#FFFFFF" />
    </group>
</vector>
