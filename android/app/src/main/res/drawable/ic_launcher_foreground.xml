<?xml version="1.0" encoding="utf-8"?>
<!-- The shapes of assets/icon.svg, scaled into the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.7"
        android:scaleY="0.7"
        android:translateX="20.4"
        android:translateY="20.4">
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
