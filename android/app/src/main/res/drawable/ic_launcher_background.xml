<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="270"
        android:centerColor="#1A1A2E"
        android:centerY="0.65"
        android:endColor="#1A1A2E"
        android:startColor="#2F2F54" />
</shape>
