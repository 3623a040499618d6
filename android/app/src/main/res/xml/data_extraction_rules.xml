<!--
  From Android 12, allowBackup="false" does not stop a transfer to a new phone. The copy would hold
  private rows, and credentials that only the old phone's keystore can decrypt.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
