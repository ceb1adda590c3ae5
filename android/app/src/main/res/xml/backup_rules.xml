<!-- Android 11 and earlier: the counterpart of data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="database" path="." requireFlags="clientSideEncryption" />
    <include domain="database" path="." requireFlags="deviceToDeviceTransfer" />
    <include domain="file" path="documents" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
