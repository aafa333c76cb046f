<?xml version="1.0" encoding="utf-8"?>
<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@android:color/white">
    <item>
        <shape>
            <corners android:radius="14dp" />
            <solid android:color="@color/call_end" />
        </shape>
    </item>
</ripple>
