<paths>
    <files-path name="exports" path="exports/" />
</paths>
