<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- Only to reach Metro. The release app asks for no permission. -->
    <uses-permission android:name="android.permission.INTERNET" />
</manifest>
