<!--
  From Android 12, allowBackup="false" does not cover a transfer to a new phone.
  The token's preferences file is excluded, because its key stays in the old keystore.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
