<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="270"
        android:centerColor="@color/background_middle"
        android:centerY="0.3"
        android:endColor="@color/background_bottom"
        android:startColor="@color/background_top" />
</shape>
