<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Nothing leaves the phone. Links open in other apps, which have their own permission. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
