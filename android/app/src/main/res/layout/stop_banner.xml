<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:background="@color/accent"
    android:baselineAligned="false"
    android:gravity="center_vertical"
    android:padding="8dp"
    android:theme="@android:style/Theme.Material.Light">

    <TextView
        android:id="@+id/stop_banner_message"
        android:layout_width="0dp"
        android:layout_height="wrap_content"
        android:layout_marginStart="4dp"
        android:layout_weight="1"
        android:ellipsize="end"
        android:maxLines="3"
        android:textColor="@color/on_accent"
        android:textSize="18sp" />

    <Button
        android:id="@+id/stop_banner_move"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:background="?android:attr/selectableItemBackground"
        android:minWidth="72dp"
        android:minHeight="60dp"
        android:textAllCaps="false"
        android:textColor="@color/on_accent"
        android:textSize="16sp" />

    <Button
        android:id="@+id/stop_banner_stop"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:background="@drawable/stop_button"
        android:minWidth="84dp"
        android:minHeight="60dp"
        android:textAllCaps="false"
        android:textColor="@android:color/white"
        android:textSize="18sp" />
</LinearLayout>
