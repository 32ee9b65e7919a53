<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#1C1917"
        android:pathData="M59.25,33L39,58.5H52.5L48.75,75L69,49.5H55.5Z"
        android:strokeColor="#1C1917"
        android:strokeLineJoin="round"
        android:strokeWidth="3" />
</vector>
