<?xml version="1.0" encoding="utf-8"?>
<!-- Only JavaScript names these, so resource shrinking would take them for unused. -->
<resources xmlns:tools="http://schemas.android.com/tools"
  tools:keep="@drawable/notification_icon,@raw/*" />
