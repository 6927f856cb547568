<?xml version="1.0" encoding="utf-8"?>
<!-- The gradient of assets/icon.svg across the visible 72 dp. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0,0 h108 v108 h-108 z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:endColor="#1D4ED8"
                android:endX="0"
                android:endY="90"
                android:startColor="#4A90E2"
                android:startX="0"
                android:startY="18"
                android:type="linear" />
        </aapt:attr>
    </path>
</vector>
