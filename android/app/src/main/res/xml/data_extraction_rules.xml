<!-- From API 31, allowBackup="false" stops cloud backups but not the transfer to a new phone. -->
<data-extraction-rules>
    <device-transfer>
        <!-- The keychain's items. The key that decrypts them cannot leave this device. -->
        <exclude domain="file" path="datastore" />
    </device-transfer>
</data-extraction-rules>
