<div id="desk"></div>
