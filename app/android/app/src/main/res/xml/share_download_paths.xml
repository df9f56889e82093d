<!-- Replaces react-native-share's list. react-native-view-shot writes to whichever cache has more room. -->
<paths>
    <cache-path name="cache" path="/" />
    <external-cache-path name="external_cache" path="/" />
</paths>
