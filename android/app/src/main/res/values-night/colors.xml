<resources>
    <color name="background">#0B0F19</color>
    <color name="primary">#A5B4FC</color>
</resources>
