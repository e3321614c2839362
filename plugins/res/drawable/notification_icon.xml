<?xml version="1.0" encoding="utf-8"?>
<!-- A compass ball with its card and lubber line. Android uses only the shape. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M3,12a9,9 0 1,0 18,0a9,9 0 1,0 -18,0M3,12q9,5.5 18,0M12,3v14"
    android:strokeColor="#FFFFFFFF"
    android:strokeLineCap="round"
    android:strokeWidth="2" />
</vector>
