<credential-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:settingsActivity="app.sixfold.vault.MainActivity">
    <capabilities>
        <capability name="androidx.credentials.TYPE_PUBLIC_KEY_CREDENTIAL" />
    </capabilities>
</credential-provider>
