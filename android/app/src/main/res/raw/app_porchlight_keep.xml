<?xml version="1.0" encoding="utf-8"?>
<!-- react-native-webrtc looks this drawable up by name, which the resource shrinker cannot detect. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@drawable/ic_notification" />
