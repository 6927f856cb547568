<?xml version="1.0" encoding="utf-8"?>
<!-- assets/icon.svg at 120 dp, inside the 192 dp mask of the Android 12 splash screen. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:scaleX="1.25"
        android:scaleY="1.25"
        android:translateX="84"
        android:translateY="84">
        <path android:pathData="M24,0 h48 a24,24 0 0 1 24,24 v48 a24,24 0 0 1 -24,24 h-48 a24,24 0 0 1 -24,-24 v-48 a24,24 0 0 1 24,-24 z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:endColor="#1D4ED8"
                    android:endX="0"
                    android:endY="96"
                    android:startColor="#4A90E2"
                    android:startX="0"
                    android:startY="0"
                    android:type="linear" />
            </aapt:attr>
        </path>
        <path
            android:fillAlpha="0.6"
            android:fillColor="#FFFFFF"
            android:pathData="M23,30 h2 a3,3 0 0 1 3,3 v27 a3,3 0 0 1 -3,3 h-2 a3,3 0 0 1 -3,-3 v-27 a3,3 0 0 1 3,-3 z" />
        <path
            android:fillAlpha="0.82"
            android:fillColor="#FFFFFF"
            android:pathData="M35,23 h2 a3,3 0 0 1 3,3 v34 a3,3 0 0 1 -3,3 h-2 a3,3 0 0 1 -3,-3 v-34 a3,3 0 0 1 3,-3 z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M44.5,26.5 a3.5,3.5 0 0 1 5.35,-2.97 l26.5,16.5 a3.5,3.5 0 0 1 0,5.94 l-26.5,16.5 a3.5,3.5 0 0 1 -5.35,-2.97 z" />
        <path
            android:fillColor="#ED9D5A"
            android:pathData="M21.5,68 h53 a3.5,3.5 0 0 1 3.5,3.5 a3.5,3.5 0 0 1 -3.5,3.5 h-53 a3.5,3.5 0 0 1 -3.5,-3.5 a3.5,3.5 0 0 1 3.5,-3.5 z" />
    </group>
</vector>
