<resources>
    <color name="background">#F9FAFB</color>
    <color name="launcher_background">#6366F1</color>
    <color name="primary">#4F46E5</color>
</resources>
