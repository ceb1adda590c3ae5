<!-- Android 12 and later. Whatever is not included is excluded, in particular files/offline. -->
<data-extraction-rules>
    <!-- Media is left out, because Android backs up nothing once an app exceeds 25 MB. -->
    <cloud-backup disableIfNoEncryptionCapabilities="true">
        <include domain="database" path="." />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="." />
        <include domain="file" path="documents" />
    </device-transfer>
</data-extraction-rules>
